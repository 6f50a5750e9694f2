export const TEST_PASSWORD = 'takewell-demo';

export const TEST_LOGINS = {
  returningDiner: {
    uid: '5f0c3c1e-8a47-4d0b-9b53-2f6d1c7a9e01',
    email: 'sam@example.com',
    name: 'Sam Rivera',
    phone: '+15035550187',
    description: 'cards, an address and past orders',
  },
  newDiner: {
    uid: '5f0c3c1e-8a47-4d0b-9b53-2f6d1c7a9e02',
    email: 'noor@example.com',
    name: 'Noor Haddad',
    description: 'nothing saved',
  },
  supportAgent: {
    uid: '5f0c3c1e-8a47-4d0b-9b53-2f6d1c7a9e03',
    email: 'support@example.com',
    name: 'Jordan Lee',
    description: 'the support role',
  },
} satisfies Record<string, TestLogin>;

export interface TestLogin {
  uid: string;
  email: string;
  name: string;
  phone?: string;
  description: string;
}
