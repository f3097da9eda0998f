export { LoanScheduleScreen as default } from '../../../../features/applications/loan-schedule-screen.tsx';
