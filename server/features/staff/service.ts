export { appendAuditEntry, recordOpening, runAuditedChange } from './audit-log.ts';
export { CONTACT_FIELDS, getBorrowerContact } from './borrower-contact.ts';
