export { MessagesScreen as default } from '../../../../features/applications/messages-screen.tsx';
