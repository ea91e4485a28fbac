import { useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { invalidateAfter, queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { recordQueries } from '../../api/recordQueries';
import { usePagedQuery } from '../../api/usePagedQuery';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** Data: `Schemas['CourseListResponse']`. */
export function useCourses() {
  return usePagedQuery({ queryKey: queryKeys.courses.list, path: '/courses' });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['CourseResponse']>} */
export function useCourse(courseId) {
  return useQuery(recordQueries.course(courseId));
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['LessonResponse']>} */
export function useLesson(lessonId) {
  return useQuery(recordQueries.lesson(lessonId));
}

export async function completeLesson(lessonId) {
  await api.put(`/lessons/${lessonId}/completion`);
  queryClient.setQueryData(queryKeys.courses.lesson(lessonId), (lesson) =>
    lesson?.isCompleted === false
      ? {
          ...lesson,
          isCompleted: true,
          course: { ...lesson.course, completedCount: lesson.course.completedCount + 1 },
        }
      : lesson,
  );
  invalidateAfter('lessonProgress');
}

export function savePosition(lessonId, positionSeconds) {
  return api.put(`/lessons/${lessonId}/position`, { positionSeconds });
}
