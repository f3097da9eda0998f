export { ComplaintScreen as default } from '../../../features/complaints/complaint-screen.tsx';
