import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { invalidateQueries, queryClient } from '../../api/queryClient';
import { usePagedQuery } from '../../api/usePagedQuery';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

function buildLessonKey(lessonId) {
  return ['courses', 'lesson', lessonId];
}

/** Data: `Schemas['CourseListResponse']`. */
export function useCourses() {
  return usePagedQuery({ queryKey: ['courses', 'list'], path: '/courses' });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['CourseResponse']>} */
export function useCourse(courseId) {
  return useQuery({
    queryKey: ['courses', 'course', courseId],
    queryFn: () => api.get(`/courses/${courseId}`),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['LessonResponse']>} */
export function useLesson(lessonId) {
  return useQuery({
    queryKey: buildLessonKey(lessonId),
    queryFn: () => api.get(`/lessons/${lessonId}`),
    // The player reads `positionSeconds` once, so a cached lesson would resume at an old position.
    gcTime: 0,
  });
}

export function useCompleteLesson(lessonId) {
  return useMutation({
    mutationFn: () => api.put(`/lessons/${lessonId}/completion`),
    onSuccess() {
      queryClient.setQueryData(buildLessonKey(lessonId), (lesson) =>
        lesson?.isCompleted === false
          ? {
              ...lesson,
              isCompleted: true,
              course: { ...lesson.course, completedCount: lesson.course.completedCount + 1 },
            }
          : lesson,
      );
      invalidateQueries('courses');
    },
  });
}

export function savePosition(lessonId, positionSeconds) {
  return api.put(`/lessons/${lessonId}/position`, { positionSeconds });
}
