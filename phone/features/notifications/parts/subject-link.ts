import type { NotificationSubject } from '@app/core/api/notifications.ts';
import type { Href } from 'expo-router';

/** Returns the route that a notification opens. */
export function getSubjectPath(subject: NotificationSubject): Extract<Href, string> {
  return 'id' in subject ? `/${subject.kind}s/${subject.id}` : `/${subject.kind}`;
}
