export { TrackerScreen as default } from '../../../../features/applications/tracker-screen.tsx';
