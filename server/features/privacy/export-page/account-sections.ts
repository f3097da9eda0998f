import { LANGUAGE_NAMES } from '@app/core/text/settings.ts';
import { formatAmount, type TextKey } from './formatter.ts';
import type { Sections } from './section.ts';

export const ACCOUNT_SECTIONS = {
  users: (user, { buildFacts, formatDate }) => ({
    blocks: [
      buildFacts({
        'settings:mobile.title': user.mobile,
        'privacy:export.labels.mobileVerifiedOn': formatDate(user.mobileVerifiedAt),
        'settings:email.title': user.email,
        'settings:language': LANGUAGE_NAMES[user.language],
        'settings:emailToggles.emailCreditAlerts': user.emailCreditAlerts,
        'settings:emailToggles.emailApplicationUpdates': user.emailApplicationUpdates,
        'privacy:export.labels.createdOn': formatDate(user.createdAt),
        'privacy:deletion.purgeOn': formatDate(user.purgeOn),
      }),
    ],
  }),

  profiles: (profile, { t, buildFacts, formatDate }) => ({
    blocks: [
      buildFacts({
        'profile:fullName': profile.fullName,
        'profile:birthDate': formatDate(profile.birthDate),
        'profile:pan': profile.pan,
        'profile:verifiedIdentity.badge': profile.isIdentityVerified,
        'profile:employmentType': t(`profile:employmentTypes.${profile.employmentType}`),
        [`profile:employerName.${profile.employmentType}` satisfies TextKey]: profile.employerName,
        'profile:monthlyIncome': formatAmount(profile.monthlyIncome),
        'profile:pincode': profile.pincode,
        'profile:isResident': profile.isResident,
        'profile:hasBankAccount': profile.hasBankAccount,
        'privacy:export.labels.changedOn': formatDate(profile.updatedAt),
      }),
    ],
  }),

  consent_events: ({ purpose, ...event }, { t, buildFacts, formatDate }) => ({
    title: t(
      purpose === 'lender-sharing' ? 'privacy:sections.lenders' : `consents:${purpose}.title`,
    ),
    blocks: [
      {
        kind: 'paragraph',
        text: t(`privacy:consent.${event.isGranted ? 'givenOn' : 'withdrawnOn'}`, event),
      },
      buildFacts({
        'disputes:fields.lender': event.recipientName,
        'privacy:export.labels.endsOn': formatDate(event.lapsesOn),
      }),
    ],
  }),

  disclosures: ({ recipientKind, recipientName, fields, recordedAt }, { t }) => {
    const verb = recipientKind === 'staff' ? 'openedOn' : 'sentOn';
    const fieldNames = fields.map((field) => t(`privacy:disclosures.fields.${field}`));
    return {
      title: `${recipientName} · ${t(`privacy:disclosures.kinds.${recipientKind}`)}`,
      blocks: [
        { kind: 'paragraph', text: fieldNames.join(', ') },
        { kind: 'note', text: t(`privacy:disclosures.${verb}`, { recordedAt }) },
      ],
    };
  },

  audit_log: ({ action, recordedAt }, { buildFacts, formatDate }) => ({
    blocks: [
      buildFacts({
        [`privacy:export.staffActions.${action}` satisfies TextKey]: formatDate(recordedAt),
      }),
    ],
  }),

  notifications: ({ template, params, createdAt }, { t, buildFacts, formatDate }) => ({
    title: t(`${template}.title`),
    blocks: [
      { kind: 'paragraph', text: t(`${template}.body`, params) },
      buildFacts({ 'privacy:export.labels.date': formatDate(createdAt) }),
    ],
  }),

  sessions: ({ deviceName, createdAt, refreshedAt }, { t }) => ({
    title: deviceName,
    blocks: [
      { kind: 'note', text: t('privacy:devices.signedInOn', { signedInAt: createdAt }) },
      { kind: 'note', text: t('privacy:devices.lastActiveOn', { lastActiveAt: refreshedAt }) },
    ],
  }),

  deletion_requests: (request, { buildFacts, formatDate }) => ({
    blocks: [
      buildFacts({
        'privacy:receipt.reference': request.referenceNumber,
        'privacy:receipt.requestedOn': formatDate(request.requestedAt),
      }),
    ],
  }),
} satisfies Sections;
