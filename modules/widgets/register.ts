import { surfaces } from '@/services/widgets/surfaces';

surfaces.register();
