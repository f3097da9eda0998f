export { AgreementScreen as default } from '../../../../features/offers/agreement-screen.tsx';
