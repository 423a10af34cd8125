# Arabic names and common spellings of cities. Model-written.
#
# Keys are an ISO country code, then the ASCII name of a city in GeoNames (the most populous one,
# where several share it). The first Arabic name and the first Latin name are displayed; the others
# are only searched. With no Latin name, the GeoNames name is displayed.

SA:
  Riyadh: [الرياض]
  Jeddah: [جدة, Jeddah, Jiddah]
  Mecca: [مكة المكرمة, Makkah, مكة, Makkah al-Mukarramah, Mekka]
  Medina: [المدينة المنورة, Madinah, المدينة, Madinah al-Munawwarah]
  Sultanah: [سلطانة, Sultanah]
  Dammam: [الدمام]
  Ta'if: [الطائف, Taif]
  Tabuk: [تبوك]
  Al Kharj: [الخرج]
  Buraydah: [بريدة, Buraydah, Buraidah]
  Khamis Mushait: [خميس مشيط]
  Al Hufuf: [الهفوف, Hofuf, الأحساء, Al Ahsa]
  Al Mubarraz: [المبرز]
  Hafar Al-Batin: [حفر الباطن]
  Ha'il: [حائل, Hail]
  Najran: [نجران]
  Al Jubayl: [الجبيل, Jubail]
  Abha: [أبها]
  Yanbu: [ينبع]
  Khobar: [الخبر]
  Arar: [عرعر]
  Sakakah: [سكاكا]
  Jizan: [جازان, Jazan, جيزان]
  Qurayyat: [القريات]
  Dhahran: [الظهران]
  Al Qatif: [القطيف]
  Al Bahah: [الباحة]
  Qal`at Bishah: [بيشة, Bisha]
  Ar Rass: [الرس]
  Al Khafji: [الخفجي]
  Ad Dawadimi: [الدوادمي]
  Sabya: [صبيا]
  Az Zulfi: [الزلفي]
  Afif: [عفيف]
  Rabigh: [رابغ]
  Turaif: [طريف]
  Unaizah: [عنيزة]
  Al Wajh: [الوجه]

EG:
  Cairo: [القاهرة]
  Alexandria: [الإسكندرية]
  Giza: [الجيزة]
  Port Said: [بورسعيد]
  Suez: [السويس]
  Al Mahallah al Kubra: [المحلة الكبرى, El Mahalla El Kubra]
  Luxor: [الأقصر]
  Asyut: [أسيوط, Asyut, Assiut]
  Al Mansurah: [المنصورة, Mansoura]
  Tanda: [طنطا, Tanta]
  Al Fayyum: [الفيوم, Faiyum, Fayoum]
  Zagazig: [الزقازيق]
  Ismailia: [الإسماعيلية]
  Kafr ad Dawwar: [كفر الدوار]
  Aswan: [أسوان]
  Qina: [قنا, Qena]
  Halwan: [حلوان, Helwan]
  Damanhur: [دمنهور]
  Al Minya: [المنيا, Minya]
  Sohag: [سوهاج]
  New Cairo: [القاهرة الجديدة]
  Bani Suwayf: [بني سويف, Beni Suef]
  Shibin al Kawm: [شبين الكوم, Shibin El Kom]
  Banha: [بنها]
  Kafr ash Shaykh: [كفر الشيخ, Kafr El Sheikh]
  Mallawi: [ملوي]
  Idfu: [إدفو, Edfu]
  Bilbays: [بلبيس, Bilbeis]
  Arish: [العريش]
  Jirja: [جرجا, Girga]
  Disuq: [دسوق, Desouk]
  Hurghada: [الغردقة]
  Damietta: [دمياط]
  Mersa Matruh: [مرسى مطروح, Marsa Matruh]
  Sharm el-Sheikh: [شرم الشيخ]
  Al Kharijah: [الخارجة, Kharga]

AE:
  Dubai: [دبي]
  Sharjah: [الشارقة]
  Abu Dhabi: [أبوظبي]
  Ajman City: [عجمان, Ajman]
  Ras Al Khaimah City: [رأس الخيمة, Ras Al Khaimah]
  Al Fujairah City: [الفجيرة, Fujairah]
  Umm Al Quwain City: [أم القيوين, Umm Al Quwain]
  Al Ain City: [العين, Al Ain]
  Khawr Fakkan: [خورفكان, Khor Fakkan]

QA:
  Doha: [الدوحة]
  Ar Rayyan: [الريان, Al Rayyan]
  Umm Salal Muhammad: [أم صلال محمد]
  Al Wakrah: [الوكرة]
  Al Khawr: [الخور, Al Khor]

BH:
  Manama: [المنامة]
  Al Muharraq: [المحرق, Muharraq]
  Ar Rifa': [الرفاع, Riffa]
  Madinat Hamad: [مدينة حمد, Hamad Town]
  Madinat `Isa: [مدينة عيسى, Isa Town]

KW:
  Kuwait City: [الكويت, مدينة الكويت]
  Al Ahmadi: [الأحمدي]
  Hawalli: [حولي]
  Sabah as Salim: [صباح السالم]
  Al Farwaniyah: [الفروانية]
  Al Fahahil: [الفحيحيل, Fahaheel]
  Al Jahra': [الجهراء, Jahra]

OM:
  Muscat: [مسقط]
  Seeb: [السيب]
  Salalah: [صلالة]
  Bawshar: [بوشر]
  Sohar: [صحار]
  As Suwayq: [السويق]
  "`Ibri": [عبري, Ibri]
  Saham: [صحم]
  Rustaq: [الرستاق]
  Al Buraymi: [البريمي, Al Buraimi]
  Nizwa: [نزوى]
  Sur: [صور]
  Khasab: [خصب]

YE:
  Sanaa: [صنعاء]
  Al Hudaydah: [الحديدة, Hodeidah]
  Ta`izz: [تعز, Taiz]
  Aden: [عدن]
  Mukalla: [المكلا]
  Ibb: [إب]
  Dhamar: [ذمار]
  "'Amran": [عمران, Amran]
  Zabid: [زبيد]
  Sa'dah: [صعدة, Saada]
  Hajjah: [حجة]
  Al Bayda: [البيضاء]
  Ataq: [عتق]
  Ma'rib: [مأرب, Marib]

IQ:
  Baghdad: [بغداد]
  Basrah: [البصرة, Basra]
  Mosul: [الموصل]
  Erbil: [أربيل]
  As Sulaymaniyah: [السليمانية, Sulaymaniyah]
  Kirkuk: [كركوك]
  Najaf: [النجف]
  Karbala: [كربلاء]
  Nasiriyah: [الناصرية]
  Al 'Amarah: [العمارة, Amarah]
  Ad Diwaniyah: [الديوانية, Diwaniyah]
  Al Kut: [الكوت, Kut]
  Al Hillah: [الحلة, Hillah]
  Dihok: [دهوك, Duhok]
  Ramadi: [الرمادي]
  Al Fallujah: [الفلوجة, Fallujah]
  Samarra': [سامراء, Samarra]
  As Samawah: [السماوة, Samawah]
  Baqubah: [بعقوبة]
  Kufa: [الكوفة]
  Tikrit: [تكريت]
  Zaxo: [زاخو, Zakho]

SY:
  Aleppo: [حلب, Aleppo, Halab]
  Damascus: [دمشق]
  Homs: [حمص]
  Hamah: [حماة, Hama]
  Latakia: [اللاذقية]
  Deir ez-Zor: [دير الزور]
  Ar Raqqah: [الرقة, Raqqa]
  Al Bab: [الباب]
  Idlib: [إدلب]
  Douma: [دوما]
  Manbij: [منبج]
  Dar'a: [درعا, Daraa]
  Tartouss: [طرطوس, Tartus]
  Al Hasakah: [الحسكة]
  Jablah: [جبلة]
  As-Suwayda: [السويداء]
  Albu Kamal: [البوكمال]

JO:
  Amman: [عمّان]
  Zarqa: [الزرقاء]
  Irbid: [إربد]
  Russeifa: [الرصيفة]
  "'Ajlun": [عجلون, Ajloun]
  Aqaba: [العقبة]
  Madaba: [مادبا]
  As Salt: [السلط, Salt]
  Ar Ramtha: [الرمثا, Ramtha]
  Mafraq: [المفرق]
  Ma'an: [معان]
  Jarash: [جرش, Jerash]
  Karak City: [الكرك, Karak]
  At Tafilah: [الطفيلة, Tafilah]

LB:
  Beirut: [بيروت]
  Tripoli: [طرابلس]
  Sidon: [صيدا, Sidon, Saida]
  Tyre: [صور, Tyre, Sour]
  Nabatiye et Tahta: [النبطية, Nabatieh]
  Jounieh: [جونية]
  Zahle: [زحلة]
  Baalbek: [بعلبك]

PS:
  East Jerusalem: [القدس, East Jerusalem, Al-Quds, Jerusalem, بيت المقدس]
  Gaza: [غزة]
  Khan Yunis: [خان يونس]
  Jabalya: [جباليا, Jabalia]
  Hebron: [الخليل, Hebron, Al-Khalil]
  Nablus: [نابلس]
  Rafah: [رفح]
  Dayr al Balah: [دير البلح, Deir al-Balah]
  Tulkarm: [طولكرم]
  Qalqilyah: [قلقيلية]
  Janin: [جنين, Jenin]
  Ramallah: [رام الله]
  Bethlehem: [بيت لحم]
  Jericho: [أريحا]

IL:
  Jerusalem: [القدس]
  Haifa: [حيفا]
  Jaffa: [يافا]
  Nazareth: [الناصرة]
  Acre: [عكا]
  Beersheba: [بئر السبع]
  Umm el Fahm: [أم الفحم]
  Lod: [اللد]
  Ramla: [الرملة]

LY:
  Tripoli: [طرابلس]
  Benghazi: [بنغازي]
  Misratah: [مصراتة, Misrata]
  Tarhuna: [ترهونة]
  Al Khums: [الخمس]
  Az Zawiyah: [الزاوية]
  Ajdabiya: [أجدابيا]
  Sabha: [سبها]
  Sirte: [سرت]
  Tobruk: [طبرق]
  Zliten: [زليتن]
  Sabratah: [صبراتة]
  Al Marj: [المرج]
  Gharyan: [غريان]
  Darnah: [درنة, Derna]
  Al Bayda': [البيضاء, Bayda]

TN:
  Tunis: [تونس]
  Sfax: [صفاقس]
  Sousse: [سوسة]
  Kairouan: [القيروان]
  Bizerte: [بنزرت]
  Gabes: [قابس]
  Ariana: [أريانة]
  Kasserine: [القصرين]
  Gafsa: [قفصة]
  Zarzis: [جرجيس]
  Ben Arous: [بن عروس]
  Monastir: [المنستير]
  Houmt El Souk: [حومة السوق, Houmt Souk, جربة, Djerba]
  Tataouine: [تطاوين]
  Medenine: [مدنين]
  Beja: [باجة]
  Nabeul: [نابل]
  Mahdia: [المهدية]
  Jendouba: [جندوبة]
  El Kef: [الكاف]
  Sidi Bouzid: [سيدي بوزيد]
  Tozeur: [توزر]

DZ:
  Algiers: [الجزائر, Algiers, Alger, الجزائر العاصمة]
  Boumerdas: [بومرداس, Boumerdes]
  Oran: [وهران]
  Tebessa: [تبسة]
  Constantine: [قسنطينة]
  Biskra: [بسكرة]
  Setif: [سطيف]
  Batna: [باتنة]
  Annaba: [عنابة]
  Sidi Bel Abbes: [سيدي بلعباس]
  Blida: [البليدة]
  Tiaret: [تيارت]
  Chlef: [الشلف]
  Bordj Bou Arreridj: [برج بوعريريج]
  Bejaia: [بجاية]
  Skikda: [سكيكدة]
  Souk Ahras: [سوق أهراس]
  Djelfa: [الجلفة]
  Mascara: [معسكر]
  Jijel: [جيجل]
  Medea: [المدية]
  Tizi Ouzou: [تيزي وزو]
  Bechar: [بشار]
  El Oued: [الوادي]
  Tlemcen: [تلمسان]
  Relizane: [غليزان]
  Mostaganem: [مستغانم]
  Ouargla: [ورقلة]
  Saida: [سعيدة]
  Guelma: [قالمة]
  Khenchela: [خنشلة]
  Laghouat: [الأغواط]
  Oum el Bouaghi: [أم البواقي]
  M'Sila: [المسيلة]
  Ghardaia: [غرداية]
  Tamanrasset: [تمنراست]
  Adrar: [أدرار]

MA:
  Casablanca: [الدار البيضاء]
  Rabat: [الرباط]
  Fes: [فاس, Fez]
  Sale: [سلا]
  Marrakesh: [مراكش, Marrakesh, Marrakech]
  Agadir: [أكادير, أغادير]
  Tangier: [طنجة, Tangier, Tanger]
  Meknes: [مكناس]
  Oujda-Angad: [وجدة, Oujda]
  Al Hoceima: [الحسيمة]
  Kenitra: [القنيطرة]
  Tetouan: [تطوان]
  Temara: [تمارة]
  Safi: [آسفي]
  Mohammedia: [المحمدية]
  Khouribga: [خريبكة]
  Beni Mellal: [بني ملال]
  El Jadid: [الجديدة, El Jadida]
  Taza: [تازة]
  Nador: [الناظور]
  Settat: [سطات]
  Larache: [العرائش]
  Ksar El Kebir: [القصر الكبير]
  Khemisset: [الخميسات]
  Guelmim: [كلميم]
  Berrechid: [برشيد]
  Errachidia: [الرشيدية]
  Berkane: [بركان]
  Khenifra: [خنيفرة]
  Essaouira: [الصويرة]
  Ouarzazat: [ورزازات, Ouarzazate]

EH:
  Laayoune: [العيون]
  Dakhla: [الداخلة]

MR:
  Nouakchott: [نواكشوط]
  Nouadhibou: [نواذيبو]
  Nema: [النعمة]
  Kaedi: [كيهيدي]
  Rosso: [روصو]
  Kiffa: [كيفة]
  Zouerate: [الزويرات]
  Atar: [أطار]

SD:
  Khartoum: [الخرطوم]
  Omdurman: [أم درمان]
  Nyala: [نيالا]
  Port Sudan: [بورتسودان]
  Kassala: [كسلا]
  El Obeid: [الأبيض]
  Al Qadarif: [القضارف, Gedaref]
  Kosti: [كوستي]
  Wad Medani: [ود مدني]
  El Daein: [الضعين]
  El Fasher: [الفاشر]
  Ad-Damazin: [الدمازين]
  Geneina: [الجنينة]
  Sinnar: [سنار, Sennar]
  Atbara: [عطبرة]
  Kadugli: [كادقلي]
  Dongola: [دنقلا]

SO:
  Mogadishu: [مقديشو, Mogadishu, Muqdisho]
  Hargeysa: [هرجيسا, Hargeisa]
  Berbera: [بربرة]
  Kismayo: [كيسمايو]
  Baidoa: [بيدوا]
  Burao: [برعو]
  Bosaso: [بوصاصو]

DJ:
  Djibouti: [جيبوتي]

KM:
  Moroni: [موروني]

TR:
  Istanbul: [إسطنبول, إستانبول]
  Ankara: [أنقرة]
  Izmir: [إزمير]
  Bursa: [بورصة]
  Adana: [أضنة]
  Gaziantep: [غازي عنتاب]
  Konya: [قونية]
  Antalya: [أنطاليا]
  Kayseri: [قيصري]
  Mersin: [مرسين]
  Sanliurfa: [شانلي أورفا, Şanlıurfa, Urfa]
  Diyarbakir: [ديار بكر]
  Trabzon: [طرابزون]

IR:
  Tehran: [طهران]
  Mashhad: [مشهد]
  Isfahan: [أصفهان]
  Tabriz: [تبريز]
  Shiraz: [شيراز]
  Ahvaz: [الأهواز, الأحواز]
  Qom: [قم]
  Zahedan: [زاهدان]

AF:
  Kabul: [كابل, كابول]
  Kandahar: [قندهار]
  Herat: [هرات]
  Mazar-e Sharif: [مزار شريف]

PK:
  Karachi: [كراتشي]
  Lahore: [لاهور]
  Islamabad: [إسلام آباد]
  Faisalabad: [فيصل آباد]
  Rawalpindi: [راولبندي]
  Multan: [ملتان]
  Peshawar: [بيشاور]
  Quetta: [كويتا]

IN:
  Mumbai: [مومباي, Mumbai, Bombay]
  Delhi: [دلهي]
  New Delhi: [نيودلهي]
  Bengaluru: [بنغالور, Bengaluru, Bangalore]
  Kolkata: [كلكتا, Kolkata, Calcutta]
  Chennai: [تشيناي, Chennai, Madras]
  Hyderabad: [حيدر آباد]
  Ahmedabad: [أحمد آباد]
  Lucknow: [لكناو]
  Srinagar: [سريناغار]
  Kozhikode: [كاليكوت, Kozhikode, Calicut]

BD:
  Dhaka: [دكا, Dhaka, Dacca]
  Chittagong: [شيتاغونغ, Chattogram]
  Sylhet: [سلهت]

LK:
  Colombo: [كولومبو]

MV:
  Male: [ماليه]

ID:
  Jakarta: [جاكرتا]
  Surabaya: [سورابايا]
  Medan: [ميدان]
  Bandung: [باندونغ]
  Makassar: [ماكاسار]
  Yogyakarta: [يوغياكارتا, Yogyakarta, Jogjakarta]
  Banda Aceh: [باندا آتشيه]

MY:
  Kuala Lumpur: [كوالالمبور]
  Johor Bahru: [جوهور بهرو]
  George Town: [جورج تاون, George Town, Penang, بينانغ]

SG:
  Singapore: [سنغافورة]

BN:
  Bandar Seri Begawan: [بندر سري بكاوان]

TH:
  Bangkok: [بانكوك]

PH:
  Manila: [مانيلا]

CN:
  Beijing: [بكين]
  Shanghai: [شنغهاي]
  Guangzhou: [قوانغتشو, كوانزو]
  Urumqi: [أورومتشي]
  Kashgar: [كاشغر]

HK:
  Hong Kong: [هونغ كونغ]

JP:
  Tokyo: [طوكيو]
  Osaka: [أوساكا]

KR:
  Seoul: [سول, سيول]

UZ:
  Tashkent: [طشقند, Tashkent, Toshkent]
  Samarkand: [سمرقند]
  Bukhara: [بخارى]

KZ:
  Almaty: [ألماتي]
  Nur-Sultan: [أستانا, Astana]

KG:
  Bishkek: [بيشكك]

TJ:
  Dushanbe: [دوشنبه]

TM:
  Ashgabat: [عشق آباد]

AZ:
  Baku: [باكو]

GE:
  Tbilisi: [تبليسي]

RU:
  Moscow: [موسكو]
  Saint Petersburg: [سانت بطرسبرغ]
  Kazan: [قازان]
  Groznyy: [غروزني, Grozny]
  Makhachkala: [محج قلعة]

UA:
  Kyiv: [كييف, Kyiv, Kiev]

BA:
  Sarajevo: [سراييفو]

AL:
  Tirana: [تيرانا]

XK:
  Pristina: [بريشتينا]

MK:
  Skopje: [سكوبيه]

GB:
  London: [لندن]
  Birmingham: [برمنغهام]
  Manchester: [مانشستر]
  Leeds: [ليدز]
  Bradford: [برادفورد]
  Liverpool: [ليفربول]
  Leicester: [ليستر]
  Sheffield: [شفيلد]
  Glasgow: [غلاسكو]
  Edinburgh: [إدنبرة]
  Cardiff: [كارديف]

IE:
  Dublin: [دبلن]

FR:
  Paris: [باريس]
  Marseille: [مرسيليا, مارسيليا]
  Lyon: [ليون]
  Toulouse: [تولوز]
  Nice: [نيس]
  Lille: [ليل]
  Strasbourg: [ستراسبورغ]
  Bordeaux: [بوردو]

DE:
  Berlin: [برلين]
  Hamburg: [هامبورغ]
  Munich: [ميونخ, Munich, München]
  Koeln: [كولونيا, Cologne, كولن]
  Frankfurt am Main: [فرانكفورت]
  Stuttgart: [شتوتغارت]
  Duesseldorf: [دوسلدورف]
  Dortmund: [دورتموند]
  Essen: [إيسن]
  Bremen: [بريمن]
  Hannover: [هانوفر]

NL:
  Amsterdam: [أمستردام]
  Rotterdam: [روتردام]
  The Hague: [لاهاي, The Hague, Den Haag]

BE:
  Brussels: [بروكسل, Brussels, Bruxelles]
  Antwerpen: [أنتويرب, Antwerp, Anvers]

CH:
  Zurich: [زيورخ]
  Geneve: [جنيف, Geneva]

AT:
  Vienna: [فيينا, Vienna, Wien]

ES:
  Madrid: [مدريد]
  Barcelona: [برشلونة]
  Valencia: [بلنسية, فالنسيا]
  Sevilla: [إشبيلية, Seville]
  Granada: [غرناطة]
  Cordoba: [قرطبة]
  Malaga: [مالقة]
  Ceuta: [سبتة]
  Melilla: [مليلية]

PT:
  Lisbon: [لشبونة, Lisbon, Lisboa]

IT:
  Rome: [روما, Rome, Roma]
  Milan: [ميلانو, Milan, Milano]
  Turin: [تورينو, Turin, Torino]
  Naples: [نابولي, Naples, Napoli]

GR:
  Athens: [أثينا]

CY:
  Nicosia: [نيقوسيا]

SE:
  Stockholm: [ستوكهولم]
  Goeteborg: [غوتنبرغ, Gothenburg, يوتبوري]
  Malmoe: [مالمو]

'NO':
  Oslo: [أوسلو]
  Tromso: [ترومسو]

DK:
  Copenhagen: [كوبنهاغن, Copenhagen, København]

FI:
  Helsinki: [هلسنكي]

PL:
  Warsaw: [وارسو, Warsaw, Warszawa]

CZ:
  Prague: [براغ, Prague, Praha]

HU:
  Budapest: [بودابست]

RO:
  Bucharest: [بوخارست]

US:
  New York City: [نيويورك, New York, NYC]
  Los Angeles: [لوس أنجلوس]
  Chicago: [شيكاغو]
  Houston: [هيوستن]
  Philadelphia: [فيلادلفيا]
  Dallas: [دالاس]
  San Francisco: [سان فرانسيسكو]
  Detroit: [ديترويت]
  Dearborn: [ديربورن]
  Washington: [واشنطن, Washington, Washington DC]
  Boston: [بوسطن]
  Seattle: [سياتل]
  Atlanta: [أتلانتا]
  Miami: [ميامي]
  Minneapolis: [مينيابوليس]

CA:
  Toronto: [تورونتو]
  Montreal: [مونتريال]
  Ottawa: [أوتاوا]
  Vancouver: [فانكوفر]
  Calgary: [كالغاري]
  Edmonton: [إدمونتون]
  Mississauga: [ميسيساغا]

MX:
  Mexico City: [مكسيكو سيتي]

BR:
  Sao Paulo: [ساو باولو]
  Rio de Janeiro: [ريو دي جانيرو]

AR:
  Buenos Aires: [بوينس آيرس]

AU:
  Sydney: [سيدني]
  Melbourne: [ملبورن]
  Brisbane: [بريزبن]
  Perth: [بيرث]

NZ:
  Auckland: [أوكلاند]

NG:
  Lagos: [لاغوس]
  Kano: [كانو]
  Abuja: [أبوجا]
  Sokoto: [سوكوتو]

NE:
  Niamey: [نيامي]

TD:
  N'Djamena: [نجامينا, إنجمينا]

ML:
  Bamako: [باماكو]
  Timbuktu: [تمبكتو]

SN:
  Dakar: [داكار]

GN:
  Conakry: [كوناكري]

CI:
  Abidjan: [أبيدجان]

GH:
  Accra: [أكرا]

ET:
  Addis Ababa: [أديس أبابا]

ER:
  Asmara: [أسمرة]

SS:
  Juba: [جوبا]

KE:
  Nairobi: [نيروبي]
  Mombasa: [مومباسا]

TZ:
  Dar es Salaam: [دار السلام]
  Zanzibar: [زنجبار]

UG:
  Kampala: [كمبالا]

ZA:
  Cape Town: [كيب تاون]
  Johannesburg: [جوهانسبرغ]
  Durban: [ديربان]
