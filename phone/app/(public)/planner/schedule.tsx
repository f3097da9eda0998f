export { ScheduleScreen as default } from '../../../features/calculator/schedule-screen.tsx';
