export { AccountScreen as default } from '../../../../features/report/account-screen.tsx';
