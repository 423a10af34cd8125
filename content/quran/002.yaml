surah: 2
name: { ar: البقرة, en: al-Baqarah }
verses:
  255:
    plain: الله لا إله إلا هو الحي القيوم لا تأخذه سنة ولا نوم له ما في السماوات وما في الأرض من ذا الذي يشفع عنده إلا بإذنه يعلم ما بين أيديهم وما خلفهم ولا يحيطون بشيء من علمه إلا بما شاء وسع كرسيه السماوات والأرض ولا يئوده حفظهما وهو العلي العظيم
    meaning: >-
      Allah: there is no god but He, the Ever-Living, the Sustainer of all. No drowsiness comes
      over Him, and no sleep. Everything in the heavens and everything on the earth is His. Who
      could intercede with Him without His permission? He knows what lies ahead of them and what
      lies behind them, and they grasp nothing of His knowledge except what He wills. His
      Footstool (Kursi) spans the heavens and the earth, and keeping them both is no burden to
      Him. He is the Most High, the Magnificent.
  285:
    plain: آمن الرسول بما أنزل إليه من ربه والمؤمنون كل آمن بالله وملائكته وكتبه ورسله لا نفرق بين أحد من رسله وقالوا سمعنا وأطعنا غفرانك ربنا وإليك المصير
    meaning: >-
      The Messenger has put his faith in all that his Lord sent down to him, and the believers
      have too. Every one of them has faith in Allah, in His angels, in His books and in His
      messengers: “We do not set any of His messengers apart from the others.” And they say, “We
      have heard and we have obeyed. Our Lord, we ask Your forgiveness. To You is the final
      return.”
  286:
    plain: لا يكلف الله نفسا إلا وسعها لها ما كسبت وعليها ما اكتسبت ربنا لا تؤاخذنا إن نسينا أو أخطأنا ربنا ولا تحمل علينا إصرا كما حملته على الذين من قبلنا ربنا ولا تحملنا ما لا طاقة لنا به واعف عنا واغفر لنا وارحمنا أنت مولانا فانصرنا على القوم الكافرين
    meaning: >-
      Allah requires of no soul more than it can manage. The good it has earned counts for it, and
      the wrong it has committed counts against it. “Our Lord, do not hold it against us if we
      forget or make a mistake. Our Lord, do not place a heavy load on us as You placed it on
      those before us. Our Lord, do not make us carry what we have no strength for. Pardon us,
      forgive us and have mercy on us. You are our Protector, so help us against the people who
      disbelieve.”
excerpts:
  '2:158@1-6':
    plain: إن الصفا والمروة من شعائر الله
  '2:201@4-14':
    plain: ربنا آتنا في الدنيا حسنة وفي الآخرة حسنة وقنا عذاب النار
