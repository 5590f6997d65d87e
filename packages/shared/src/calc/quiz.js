export const scoreQuiz = (quiz, answers) => ({
  score: quiz.filter(({ answerIdx }, index) => answers[index] === answerIdx).length,
  total: quiz.length,
});
