export { HelpScreen as default } from '../../features/complaints/help-screen.tsx';
