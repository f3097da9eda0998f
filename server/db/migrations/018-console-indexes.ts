// A queue is paged and counted along an index of its waiting rows. The indexes for documents,
// disputes to file and lender events are in those features' migrations.
export const consoleIndexesMigration = `
  create index on disputes ("receivedOn", id) where status = 'with-bureau';
  create index on disputes (upper("bureauReference")) where "bureauReference" is not null;
  create index on complaints ("filedOn", id) where reply is null;
  create index on lender_deliveries ("createdAt", id)
    where status in ('pending', 'failed') and "failureCount" > 0;
`;
