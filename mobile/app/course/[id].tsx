export { CourseScreen as default } from '@/components/course/CourseScreen';
