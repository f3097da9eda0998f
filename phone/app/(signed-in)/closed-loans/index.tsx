export { ClosedLoansScreen as default } from '../../../features/closed-loans/closed-loans-screen.tsx';
