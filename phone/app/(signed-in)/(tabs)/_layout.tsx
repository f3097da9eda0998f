export { TabsLayout as default } from '../../../features/device/tabs-layout.tsx';
