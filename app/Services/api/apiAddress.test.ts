import { safeApiAddress } from './apiAddress';

test.each([
  [' https://diary.example.com/ ', 'https://diary.example.com'],
  ['HTTPS://diary.example.com:8443', 'HTTPS://diary.example.com:8443'],
  ['http://localhost:3000', 'http://localhost:3000'],
  ['http://127.0.0.1:3000/', 'http://127.0.0.1:3000'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
])('accepts %j', (setting, address) => expect(safeApiAddress(setting)).toBe(address));

test.each([
  '',
  'diary.example.com',
  'http://diary.example.com',
  'http://192.168.1.20:3000',
  'http://localhost.example.com',
  'http://127.0.0.1.example.com',
  'http://localhost:3000@example.com',
])('refuses %j', (setting) => expect(safeApiAddress(setting)).toBeUndefined());
