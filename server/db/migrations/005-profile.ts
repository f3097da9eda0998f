export const profileMigration = `
  create table profiles (
    "userId" uuid primary key references users on delete cascade,
    "fullName" text not null,
    "birthDate" date not null,
    "panEncrypted" bytea not null,
    "panHash" text not null,
    "maskedPan" text not null,
    "employmentType" text not null check ("employmentType" in ('salaried', 'self-employed')),
    "employerName" text not null,
    "monthlyIncome" integer not null check ("monthlyIncome" >= 0),
    pincode text not null,
    "hasBankAccount" boolean not null,
    "isResident" boolean not null,
    "isIdentityVerified" boolean not null default false,
    version integer not null,
    "identityVersion" integer not null,
    "updatedAt" timestamptz not null
  );
  create unique index on profiles ("panHash") where "isIdentityVerified";
`;
