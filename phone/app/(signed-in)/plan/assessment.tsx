export { AssessmentScreen as default } from '../../../features/plan/assessment-screen.tsx';
