export { TeeTimeSheet as default } from '@/components/booking/TeeTimeSheet';
