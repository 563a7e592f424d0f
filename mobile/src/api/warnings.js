import { useMutation, useQuery } from '@tanstack/react-query';
import { http } from './client';
import { queryClient } from './queryClient';

const WARNINGS_KEY = ['warnings'];
const NONE = [];

/** The open warnings that this member was told of, newest first. */
export const useWarnings = () =>
  useQuery({
    queryKey: WARNINGS_KEY,
    queryFn: async ({ signal }) => (await http.get('/warnings', { signal })).data,
    meta: { persist: true, topics: ['warnings', 'members'] },
  }).data?.warnings ?? NONE;

export const useAnswerWarning = () =>
  useMutation({
    mutationFn: async (id) => (await http.put(`/warnings/${id}/answer`, {})).data,
    onSuccess: (data) => queryClient.setQueryData(WARNINGS_KEY, data),
  });
