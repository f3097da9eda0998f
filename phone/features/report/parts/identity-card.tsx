import type { ReactNode } from 'react';
import { Card, QueryContent } from '../../../ui/index.ts';
import { IdentityRows } from '../../profile/parts/identity-rows.tsx';
import { useProfileQuery } from '../../profile/queries.ts';

export function IdentityCard(): ReactNode {
  return (
    <QueryContent query={useProfileQuery()}>
      {({ profile }) =>
        profile && (
          <Card>
            <IdentityRows profile={profile} />
          </Card>
        )
      }
    </QueryContent>
  );
}
