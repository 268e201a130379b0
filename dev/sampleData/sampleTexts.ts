export const SAMPLE_TEXTS = {
  en: {
    musicTagLabel: 'Loud music',
    notes: {
      footsteps: 'Above the bedroom. Woke me up, and I lay awake for an hour.',
      running: 'Back and forth along the hallway. The ceiling lamp shook.',
      furniture: 'Sounded like a table being pulled across the kitchen.',
      music: 'Bass through the bedroom wall. Earplugs did not help.',
    },
  },
  ko: {
    musicTagLabel: '큰 음악 소리',
    notes: {
      footsteps: '안방 바로 위. 소리에 깨서 한 시간 동안 잠들지 못했어요.',
      running: '복도를 계속 뛰어다녀서 천장 등이 흔들렸어요.',
      furniture: '주방에서 식탁을 끄는 소리 같았어요.',
      music: '안방 벽으로 저음이 울려서 귀마개도 소용없었어요.',
    },
  },
};
