export { MatrixScreen as default } from '@/components/matrix/MatrixScreen';
