export { DiffieHellmanScreen as default } from '@/components/diffie-hellman/DiffieHellmanScreen';
