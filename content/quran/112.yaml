surah: 112
name: { ar: الإخلاص, en: al-Ikhlas }
verses:
  1:
    plain: قل هو الله أحد
    meaning: >-
      Say, “He is Allah, the One;
  2:
    plain: الله الصمد
    meaning: >-
      Allah, who needs no one and whom all need.
  3:
    plain: لم يلد ولم يولد
    meaning: >-
      He has fathered no one, and He was not born,
  4:
    plain: ولم يكن له كفوا أحد
    meaning: >-
      and there is no one equal to Him.”
