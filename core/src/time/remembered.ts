/** A pure function that keeps its answers, and starts afresh when it has `limit` of them. */
export function remembered<Key, Value>(work: (key: Key) => Value, limit = 4096) {
  const answers = new Map<Key, Value>();
  return (key: Key): Value => {
    let answer = answers.get(key);
    if (answer === undefined) {
      answer = work(key);
      if (answers.size >= limit) {
        answers.clear();
      }
      answers.set(key, answer);
    }
    return answer;
  };
}
