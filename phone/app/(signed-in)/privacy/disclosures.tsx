export { DisclosuresScreen as default } from '../../../features/privacy/disclosures-screen.tsx';
