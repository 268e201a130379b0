/** Makes every matching store or file operation throw. Returns the function that ends it. */
export function failOperations(device, isFailing) {
  device.setOperationHook(operation => {
    if (isFailing(operation)) {
      throw new Error(`Injected failure of ${operation.method}`);
    }
  });
  return () => device.setOperationHook(null);
}
