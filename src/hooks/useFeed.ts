import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { api } from '../services/api';
import { ALL_DAY_TAGS, getDayTags } from '../services/api/cache/queue';
import {
  connectFeed,
  type Feed,
  type FeedEvent,
} from '../services/feed/connectFeed';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { selectAccessToken } from '../shared/redux/sessionSlice';
import { useIsOffline } from './useIsOffline';

const BATCH_INTERVAL_MS = 100;

/** Keeps cached days current for as long as the calling component is mounted. */
export function useFeed(onAppointmentCreated?: (event: FeedEvent) => void) {
  const dispatch = useAppDispatch();
  const accessToken = useAppSelector(selectAccessToken);
  const { feedUrl } = useDeviceServices().config;
  const notifyCreated = useEffectEvent((event: FeedEvent) =>
    onAppointmentCreated?.(event),
  );
  const isOffline = useIsOffline();
  const feedRef = useRef<Feed>(null);

  // Declared first, so that on mount there is no feed yet to reconnect.
  useEffect(() => {
    if (!isOffline) {
      feedRef.current?.reconnect();
    }
  }, [isOffline]);

  useEffect(() => {
    if (accessToken === null) {
      return;
    }
    const changedDates = new Set<string>();
    let batchTimer: ReturnType<typeof setTimeout> | undefined;

    function invalidateChangedDates() {
      dispatch(api.util.invalidateTags([...changedDates].flatMap(getDayTags)));
      changedDates.clear();
    }

    function recordChange({ serviceDate }: FeedEvent) {
      if (changedDates.size === 0) {
        batchTimer = setTimeout(invalidateChangedDates, BATCH_INTERVAL_MS);
      }
      changedDates.add(serviceDate);
    }

    const feed = connectFeed({
      feedUrl,
      accessToken,
      onConnect: () => dispatch(api.util.invalidateTags([...ALL_DAY_TAGS])),
      // The refetch reveals the cause: a revoked session or an unreachable server.
      onInterruption: () =>
        dispatch(api.util.invalidateTags(['CurrentMember', 'WaitingQueue'])),
      onAppointmentUpdated: recordChange,
      onAppointmentCreated(event) {
        recordChange(event);
        notifyCreated(event);
      },
    });
    feedRef.current = feed;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        feed.reconnect();
      }
    });

    return () => {
      clearTimeout(batchTimer);
      subscription.remove();
      feed.close();
      feedRef.current = null;
    };
  }, [accessToken, dispatch, feedUrl]);
}
