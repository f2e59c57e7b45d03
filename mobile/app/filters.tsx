export { FiltersSheet as default } from '@/components/filters/FiltersSheet';
