type LaunchGuard<Result> = (launch: () => Promise<Result>) => Promise<Result>;

/**
 * Returns a function that runs `launch`, or resolves with `canceledResult` while an earlier launch
 * is pending. Launched twice, a picker or share sheet throws or abandons its first promise.
 */
export function createLaunchGuard<Result>(canceledResult: Result): LaunchGuard<Result> {
  let isPending = false;

  return async (launch) => {
    if (isPending) {
      return canceledResult;
    }
    isPending = true;
    try {
      return await launch();
    } finally {
      isPending = false;
    }
  };
}
