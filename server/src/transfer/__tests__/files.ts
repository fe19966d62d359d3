export const csv = (...lines) => `${lines.join('\n')}\n`;

export const STRONG =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';

/** A Strong export of `[day, exercise, load, reps]` sets, each day's workout at 18:00. */
export const strongFile = (...sets) =>
  csv(
    STRONG,
    ...sets.map(
      ([day, exercise, load, reps, order = 1]) =>
        `${day} 18:00:00,"Evening",1h,"${exercise}",${order},${load},${reps},0,0,"","",`,
    ),
  );

/** Posts a file to `POST /imports` as a member. */
export async function sendFile(program, member, file, query = {}) {
  const response = await fetch(`${program.url}/imports?${new URLSearchParams(query)}`, {
    method: 'POST',
    body: file,
    headers: { 'content-type': 'text/csv', authorization: `Bearer ${member.tokens.accessToken}` },
  });
  return { status: response.status, body: (await response.json()) as any };
}
