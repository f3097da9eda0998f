export { EnquiryScreen as default } from '../../../../features/report/enquiry-screen.tsx';
