import { createLaunchGuard } from './launchGuard';

it('resolves with canceledResult while an earlier launch is pending', async () => {
  const guardLaunch = createLaunchGuard('canceled');

  const results = await Promise.all([
    guardLaunch(async () => 'first'),
    guardLaunch(async () => 'second'),
  ]);

  expect(results).toEqual(['first', 'canceled']);
});

it('runs a launch after the earlier one resolves', async () => {
  const guardLaunch = createLaunchGuard('canceled');
  await guardLaunch(async () => 'first');

  expect(await guardLaunch(async () => 'second')).toBe('second');
});

it('runs a launch after the earlier one rejects', async () => {
  const guardLaunch = createLaunchGuard('canceled');
  await expect(guardLaunch(() => Promise.reject(new Error('No activity')))).rejects.toThrow(
    'No activity',
  );

  expect(await guardLaunch(async () => 'second')).toBe('second');
});
