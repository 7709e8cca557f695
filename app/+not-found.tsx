import { router } from 'expo-router';
import { useEffect } from 'react';

/** An unknown deep link lands on the calculator. */
export default function NotFoundRoute(): null {
  useEffect(() => router.dismissTo('/'), []);
  return null;
}
