export { NewClaimScreen as default } from '../../../features/closed-loans/new-claim-screen.tsx';
