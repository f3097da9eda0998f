import { getSpellingKey } from '@app/core/credit/monitoring/name-spellings.ts';
import { expect, test } from 'vitest';

const SPELLINGS_OF_ONE_NAME = [
  'Chaudhary Chowdhury Choudhari Choudhary Chaudhry Chaudhuri Chowdary Chodhary Chawdhary',
  'Abdullah Abdulla',
  'Agarwal Aggarwal Agrawal Agarval',
  'Ahmad Ahmed Ahamed Ahammed',
  'Amrita Amruta Amrutha',
  'Ashok Ashoke Asok',
  'Banerjee Banerji Bannerjee Banarjee Bandyopadhyay',
  'Bhattacharya Bhattacharyya Bhattacharjee Bhatacharia',
  'Bhavna Bhawna Bhavana',
  'Chacko Chako',
  'Chakraborty Chakrabarti Chakravarthy Chakravorty',
  'Chandrasekhar Chandrashekar Chandrasekar Chandershekhar',
  'Chauhan Chouhan Chowhan Chohan',
  'Dixit Dikshit Deekshith',
  'Dnyaneshwar Gyaneshwar Gnaneswar',
  'Dubey Dube Dubay',
  'Farooq Faruk Farukh Pharuk',
  'Fatima Fathima Fatimah',
  'Gaikwad Gayakwad Gaekwad',
  'Gautam Goutam Gowtham Gotam',
  'Govind Gobind Gowind',
  'Hussain Husain Hussein Hossain',
  'Iyer Iyar Aiyar Ayyar',
  'Jaiswal Jayaswal Jayswal',
  'Jyoti Jyothi Jyothy',
  'Kapoor Kapur',
  'Kishore Kishor',
  'Majumdar Mazumdar Mazumder Majumder',
  'Mishra Misra',
  'Mohammed Mohamed Mohammad Muhammad Muhammed Mohd Md',
  'Mukherjee Mukerji Mookerjee Mukharjee Mukhopadhyay',
  'Murthy Murti Moorthy',
  'Naik Nayak',
  'Nair Nayar',
  'Narayan Narain Narayana',
  'Pandey Pande Panday',
  'Pillai Pillay',
  'Prakash Parkash Prakas',
  'Rahman Rehman Rahaman',
  'Rajendra Rajender Rajinder',
  'Ramaiah Ramayya Ramaiya',
  'Rao Rau Row',
  'Ravindra Rabindra Ravinder Raveendra',
  'Sanjay Sanjoy Sanjai',
  'Sanjeev Sanjiv Sanjib',
  'Saurabh Sourav Saurav Sourabh',
  'Shaikh Sheikh Shaik Shekh Sk',
  'Shankar Sankar Shanker',
  'Siddiqui Siddiqi Siddique Siddiki',
  'Sonia Soniya',
  'Soumya Sowmya Saumya Somya Sowmiya',
  'Srivastava Shrivastav Shriwastava Sreevastava',
  'Subramanian Subramaniam Subramanyam Subrahmanyam',
  'Syed Sayed Sayyed Sayyad Saiyed',
  'Tiwari Tewari Tiwary Tivari',
  'Venkatesh Venkatesha',
  'Vikas Vikash Bikash',
  'Vishwanath Viswanath Biswanath',
];

/** Each row holds names that look or sound alike. */
const DIFFERENT_NAMES = [
  'Asha Usha Isha Esha Nisha Ayesha',
  'Amit Amita Sumit Smita Samita Sumita Ajit Ajay Abhay Vijay Vinay',
  'Anil Sunil Sonal Sonali Anita Ankita Sunita Vinita Vanita',
  'Arun Aruna Varun Tarun Taran Karan Karun Kiran',
  'Chaturvedi Chavan Chawla Chopra Chandan Chand Chanda',
  'Dinesh Danish Ganesh Mahesh Manish Manas Manisha Mukesh',
  'Hasan Hasina Salim Salman Salma Rahim Raman Rehan Rohan',
  'Jaya Jiya Daya Diya Divya Maya Naina Nina Neha Sneha',
  'Kamal Komal Kamla Vimal Vimla Kapil',
  'Mohan Mohit Rohit Rahul Rahil Madan Madhav Mahmood',
  'Patel Patil Pathak Pandit Panda Pandya Thakur Thakkar',
  'Rajesh Ramesh Rakesh Rajan Rajni Raju Raja Raj',
  'Ram Rama Ramya Rima Roma Rani Renu Rina Rana Raina',
  'Sharma Verma Shah Saha Sahu Singh Sinha Sen Soni Saini',
  'Suman Soman Suresh Suraj Saroj Surendra Narendra Mahendra',
  'Yadav Jadhav Jain Jha Joshi Das Desai Dey Dave Devi',
];

const getKey = (name: string) => getSpellingKey(name.toUpperCase());

test.each(SPELLINGS_OF_ONE_NAME)('%s have one key', (spellings) => {
  expect([...new Set(spellings.split(' ').map(getKey))]).toHaveLength(1);
});

test('no two different names share a key', () => {
  const names = [
    ...SPELLINGS_OF_ONE_NAME.flatMap((spellings) => spellings.split(' ', 1)),
    ...DIFFERENT_NAMES.flatMap((row) => row.split(' ')),
  ];

  const namesByKey = Map.groupBy(names, getKey);

  expect([...namesByKey.values()].filter((group) => group.length > 1)).toEqual([]);
});
