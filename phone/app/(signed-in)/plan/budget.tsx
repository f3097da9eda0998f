export { BudgetScreen as default } from '../../../features/plan/budget-screen.tsx';
