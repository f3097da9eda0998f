export { KfsScreen as default } from '../../../../features/offers/kfs-screen.tsx';
