import { getHttpsHost } from './getHttpsHost';

test.each([
  ['https://canteen.example/menu?day=1', 'canteen.example'],
  ['HTTPS://canteen.example:8443', 'canteen.example:8443'],
  ['https://canteen.example@other.example/', 'other.example'],
  ['https://other.example\\@canteen.example/', 'other.example'],
  ['http://canteen.example', null],
  ['file:///menu.html', null],
  ['intent://scan#https://canteen.example', null],
  ['https://', null],
])('the host of %s is %s', (url, expectedHost) => {
  expect(getHttpsHost(url)).toBe(expectedHost);
});
