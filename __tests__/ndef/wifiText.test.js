import {maskWifiPasswords} from '../../src/ndef';

test.each([
  ['WIFI:S:cafe;T:WPA;P:secret;;', 'WIFI:S:cafe;T:WPA;P:••••;;'],
  ['wifi:p:secret;s:cafe;;', 'wifi:p:••••;s:cafe;;'],
  ['WIFI:S:cafe;P:se\\;cret\\\\;H:true;;', 'WIFI:S:cafe;P:••••;H:true;;'],
  ['连网：WIFI:S:a; P:secret\n欢迎', '连网：WIFI:S:a; P:••••\n欢迎'],
  ['WIFI:S:a;P:one;; WIFI:P:two;;', 'WIFI:S:a;P:••••;; WIFI:P:••••;;'],
])('masks the password in %j', (text, expectedText) => {
  expect(maskWifiPasswords(text)).toBe(expectedText);
});

test.each(['WIFI:S:cafe;T:nopass;P:;;', 'WIFI:S:SHOP:1;;', 'size:4;P:12'])(
  'leaves %j as it is',
  text => {
    expect(maskWifiPasswords(text)).toBe(text);
  },
);
