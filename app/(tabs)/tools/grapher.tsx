export { GrapherScreen as default } from '@/components/grapher/GrapherScreen';
