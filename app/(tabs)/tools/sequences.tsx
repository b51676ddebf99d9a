export { SequencesScreen as default } from '@/components/sequences/SequencesScreen';
