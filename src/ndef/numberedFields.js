// Record data is flat, so a contact's numbers are `phone`, `phone2`, `phone3`.

/** Returns the name of the field at the zero-based `index` of a series. */
export function getNumberedName(baseName, index) {
  return index === 0 ? baseName : `${baseName}${index + 1}`;
}

/** Returns the names of the non-empty fields of a series in `data`, in order. */
export function getNumberedNames(data, baseName) {
  const pattern = new RegExp(`^${baseName}\\d*$`);
  const getNumber = name => Number(name.slice(baseName.length));
  return Object.keys(data)
    .filter(name => pattern.test(name) && data[name])
    .sort((left, right) => getNumber(left) - getNumber(right));
}

/** Returns `{number, label, extension}` for each phone number of a contact. */
export function getContactPhones(data) {
  return getNumberedNames(data, 'phone').map(name => ({
    number: data[name],
    label: data[`${name}Label`] ?? '',
    extension: data[`${name}Extension`] ?? '',
  }));
}

/** Returns `{address, label}` for each email address of a contact. */
export function getContactEmails(data) {
  return getNumberedNames(data, 'email').map(name => ({
    address: data[name],
    label: data[`${name}Label`] ?? '',
  }));
}
