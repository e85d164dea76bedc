import { writeFileSync } from 'node:fs';

import { Profiler } from 'react';

import * as userDotModule from '@/components/map/UserDot';
import * as trackProgressModule from '@/components/player/TrackProgress';
import * as appProvidersModule from '@/providers/AppProviders';
import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';
import { buyAndDownloadTour, createLocationFix, STOPS, TOUR } from '@/testing/tourFixtures';

import * as nextStopLineModule from './NextStopLine';

const MODULE_BY_COMPONENT_NAME = {
  NextStopLine: nextStopLineModule,
  TrackProgress: trackProgressModule,
  UserDot: userDotModule,
};

const EVENTS = {
  fix: ({ location }, index) =>
    location.moveTo(createLocationFix(STOPS[0], { distanceM: -300 - 2 * index })),
  tick: ({ audio }, index) => audio.seekTo(1 + index),
};

const countsByEvent = {};

afterEach(() => jest.restoreAllMocks());

// `npm run bench` reports the counts.
afterAll(() => {
  const outputPath = process.env.RENDER_COUNTS_PATH;
  if (outputPath) writeFileSync(outputPath, JSON.stringify(countsByEvent));
});

function wrapInProfiler(module, name, onRender) {
  const Component = module[name];
  jest.spyOn(module, name).mockImplementation((props) => (
    <Profiler id={name} onRender={onRender}>
      <Component {...props} />
    </Profiler>
  ));
}

/** Plays the first stop in the Tour player. Returns the commits of one event, by profiled component. */
async function countCommits(eventName, moduleByName) {
  const onRender = jest.fn();
  for (const [name, module] of Object.entries(moduleByName)) wrapInProfiler(module, name, onRender);
  const { services } = await renderApp(`/tours/${TOUR.id}`, { prepare: buyAndDownloadTour });
  await pressButton('Start tour');
  await pressButton('Play');
  await advanceTime(() => EVENTS[eventName](services, 0));
  expect(onRender).toHaveBeenCalled();
  onRender.mockClear();

  await advanceTime(() => EVENTS[eventName](services, 1));

  const counts = {};
  for (const [name] of onRender.mock.calls) counts[name] = (counts[name] ?? 0) + 1;
  return counts;
}

describe.each([
  ['fix', { NextStopLine: 1, UserDot: 1 }],
  // The bar of the player, and that of the mini player on each of the two screens under it.
  ['tick', { TrackProgress: 3 }],
])('one %s', (eventName, expectedCounts) => {
  const expectedNames = Object.keys(expectedCounts);

  it(`re-renders each ${expectedNames.join(' and ')} once`, async () => {
    const counts = await countCommits(eventName, MODULE_BY_COMPONENT_NAME);

    countsByEvent[eventName] = counts;
    expect(counts).toEqual(expectedCounts);
  });

  // A Profiler also reports its descendants, so the expected components are removed.
  it('re-renders nothing else in the app', async () => {
    for (const name of expectedNames) {
      jest.spyOn(MODULE_BY_COMPONENT_NAME[name], name).mockReturnValue(null);
    }

    const counts = await countCommits(eventName, { AppProviders: appProvidersModule });

    expect(counts).toEqual({});
  });
});
