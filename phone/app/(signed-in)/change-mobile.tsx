export { ChangeMobileScreen as default } from '../../features/settings/change-mobile-screen.tsx';
