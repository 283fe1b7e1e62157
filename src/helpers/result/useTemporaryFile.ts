import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useServices } from '../app/appContext';

export type TemporaryFile = {
  uri: string;
  /** Postpones the deletion until `task` has settled. */
  retainUntil: (task: Promise<unknown>) => void;
  /** Cancels the deletion, because another screen now owns the file. */
  transferOwnership: () => void;
};

/** Deletes the file at `uri` when the calling screen leaves the stack. */
export function useTemporaryFile(uri: string): TemporaryFile {
  const navigation = useNavigation();
  const { photoFiles } = useServices();
  const tasks = useRef<Promise<unknown>[]>([]);
  const isOwner = useRef(true);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!isOwner.current) return;
        void Promise.allSettled(tasks.current).then(() => photoFiles.deleteTemporaryFile(uri));
      }),
    [navigation, photoFiles, uri],
  );

  return {
    uri,
    retainUntil: (task) => {
      tasks.current.push(task);
    },
    transferOwnership: () => {
      isOwner.current = false;
    },
  };
}
