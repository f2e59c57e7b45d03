export { PlacePickerScreen as default } from '@/components/places/PlacePickerScreen';
