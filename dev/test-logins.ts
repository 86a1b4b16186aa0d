import type { BusinessType } from '@/domain/records';

export interface MemberLogin {
  name: string;
  pin: string;
}

export interface ShopLogin {
  email: string;
  password: string;
  businessName: string;
  owner: MemberLogin;
  staff: readonly MemberLogin[];
}

export const TEST_PASSWORD = 'tashi-delek';

export const TEST_LOGINS = {
  retail: {
    email: 'grocery@example.com',
    password: TEST_PASSWORD,
    businessName: 'Dema Tshongkhang',
    owner: { name: 'Sonam Dema', pin: '2580' },
    staff: [
      { name: 'Pema Lhamo', pin: '1357' },
      { name: 'Tandin Dorji', pin: '2468' },
    ],
  },
  service: {
    email: 'salon@example.com',
    password: TEST_PASSWORD,
    businessName: 'Yangchen Salon',
    owner: { name: 'Yangchen Lhaden', pin: '2580' },
    staff: [
      { name: 'Deki Yangzom', pin: '1357' },
      { name: 'Bikash Rai', pin: '2468' },
      { name: 'Chimi Wangmo', pin: '3690' },
    ],
  },
  wholesale: {
    email: 'wholesale@example.com',
    password: TEST_PASSWORD,
    businessName: 'Norbu Wholesale',
    owner: { name: 'Ugyen Norbu', pin: '2580' },
    staff: [
      { name: 'Kinley Tshering', pin: '1357' },
      { name: 'Sita Gurung', pin: '2468' },
    ],
  },
} as const satisfies Record<BusinessType, ShopLogin>;
