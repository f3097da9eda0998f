export const offersMigration = `
  create table offer_searches (
    "userId" uuid primary key references users on delete cascade,
    "profileVersion" integer not null,
    amount integer not null,
    "tenureMonths" integer not null,
    "monthlyIncome" integer not null,
    "existingEmis" bigint not null,
    declines json not null,
    alternatives json not null,
    "offerIds" uuid[] not null,
    "searchedOn" date not null,
    "validUntil" date not null
  );
  create index on offer_searches ("validUntil");

  create table offers (
    id uuid primary key default gen_random_uuid(),
    "userId" uuid not null references users on delete cascade,
    "lenderId" text not null references lenders,
    "profileVersion" integer not null,
    "quoteReference" uuid not null,
    "tierCode" text not null,
    "originalOfferId" uuid unique references offers on delete cascade,
    lender json not null,
    "platformOfficer" json not null,
    terms json not null,
    price json not null,
    "agreementHtml" json not null,
    "issuedOn" date not null,
    "validUntil" date not null,
    "appliedAt" timestamptz
  );
  create index on offers ("userId");
  create index on offers ("lenderId");
  create index on offers ("validUntil") where "appliedAt" is null;
`;
