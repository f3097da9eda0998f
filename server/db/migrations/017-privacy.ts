// "userId" has no foreign key, because the row indexes the proof of consent after the purge.
export const privacyMigration = `
  create table deletion_requests (
    "userId" uuid primary key,
    "referenceNumber" integer generated always as identity (start with 100001) unique,
    "mobileHash" text not null,
    "requestedAt" timestamptz not null,
    "purgedOn" date
  );
  create index on deletion_requests ("mobileHash");
  create index on deletion_requests ("purgedOn") where "purgedOn" is not null;
`;
