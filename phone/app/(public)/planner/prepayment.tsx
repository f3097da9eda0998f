export { PrepaymentScreen as default } from '../../../features/calculator/prepayment-screen.tsx';
