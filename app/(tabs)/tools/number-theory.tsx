export { NumberTheoryScreen as default } from '@/components/number-theory/NumberTheoryScreen';
