export { CollatzScreen as default } from '@/components/collatz/CollatzScreen';
