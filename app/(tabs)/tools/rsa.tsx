export { RsaScreen as default } from '@/components/rsa/RsaScreen';
